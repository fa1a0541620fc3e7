/** The user-facing message for each invalid field. A valid field is absent or undefined. */
export type FormErrors<Values> = Partial<Record<keyof Values, string>>;
