export const MAX_FILE_BYTES = 50_000_000;
export const MAX_ROW_COUNT = 500_000;
export const MAX_COLUMN_COUNT = 1000;
export const MAX_JSON_DEPTH = 32;

/** Why a whole file cannot be read, in the user's words. */
export interface Refusal {
  title: string;
  message: string;
}

export const REFUSALS = {
  unreadable: {
    title: 'Couldn’t open that file',
    message: 'If it’s stored in the cloud, download it to this phone and try again.',
  },
  empty: {
    title: 'That file is empty',
    message: 'The export may have failed. Export it again from the other app.',
  },
  unsupportedFormat: {
    title: 'That file isn’t CSV or JSON in UTF-8',
    message:
      'If it’s a ZIP, unzip it in your Files app and choose the CSV or JSON inside. If it’s a spreadsheet, save a copy as “CSV UTF-8”. Photos and PDFs can’t be imported.',
  },
  invalidJson: {
    title: 'That JSON file is damaged',
    message:
      'It’s cut short, or has something JSON doesn’t allow, such as a comment, a stray comma or NaN. Export it again from the other app.',
  },
  noRows: {
    title: 'That file has column names but no rows',
    message: 'Check the date range in the other app and export it again.',
  },
  noTable: {
    title: 'No dated entries in that file',
    message:
      'Choose a CSV or JSON file with a weight and a full date, including the year, in each row. To open a Weight Journal backup, go to Backup in Settings.',
  },
  tooLarge: {
    title: 'That file is over 50 MB',
    message: 'Export only your weight, or a shorter date range, and import one part at a time.',
  },
  tooManyRows: {
    title: 'That file has over 500,000 rows',
    message: 'Export a shorter date range, and import one part at a time.',
  },
  tooManyColumns: {
    title: 'That file has over 1,000 columns',
    message: 'Export only your weight, with one row for each date.',
  },
  tooDeep: {
    title: 'That JSON is nested over 32 levels deep',
    message: 'If the other app can export CSV, choose that instead.',
  },
} satisfies Record<string, Refusal>;

/** Ends the reading of a file. readImportFile turns it into a result. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(reason: keyof typeof REFUSALS) {
    super(`Import file refused, reason: ${reason}`);
    this.refusal = REFUSALS[reason];
  }
}
