interface DialogButton {
  readonly label: string;
  readonly isDestructive?: boolean;
}

export interface DialogRequest {
  readonly title: string;
  readonly message?: string;
  readonly cancelLabel: string;
  /** An Android alert holds three buttons, the cancel button included. */
  readonly buttons: readonly [] | readonly [DialogButton] | readonly [DialogButton, DialogButton];
}

export interface Dialogs {
  /** Resolves with the index of the pressed button, or `undefined` when cancelled. */
  readonly showDialog: (request: DialogRequest) => Promise<number | undefined>;
}
