interface EnglishPlural {
  readonly one: string;
  readonly other: string;
}

interface CzechPlural extends EnglishPlural {
  /** Counts 2 to 4. */
  readonly few: string;
}

/** The shape that the Czech version of the English catalogue `Source` must have. */
export type CzechCatalogue<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string
    ? string
    : Source[Key] extends EnglishPlural
      ? CzechPlural
      : CzechCatalogue<Source[Key]>;
};

/** The dotted path of every message in `Source`. */
export type MessagePath<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${MessagePath<Source[Key]>}`;
}[keyof Source & string];
