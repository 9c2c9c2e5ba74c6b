/** One text that a reviewer can correct. */
export interface TextEntry {
  /** Unique among all of a language's texts. */
  key: string;
  englishText: string;
  /** Empty if the text has no translation yet. */
  translation: string;
  /** Tells the reviewer when the app uses the text. */
  note?: string;
  /** True for a plural form that serves one count, which a translation may write as a word. */
  isCountOptional?: boolean;
  /** Throws a CellError if `text` breaks a rule of the entry's file. */
  validateText?: (text: string) => unknown;
}

/** A project file that holds texts of one language. */
export interface TextFile {
  filePath: string;
  entries: TextEntry[];
  /** Returns the file's content with the result of `getText` for each entry. Can throw an InputError. */
  formatContent: (getText: (entry: TextEntry) => string) => string;
}
