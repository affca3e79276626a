export const backupScreens = <></>;
