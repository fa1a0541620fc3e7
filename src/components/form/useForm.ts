import { useFormik, type FormikValues } from 'formik';
import type { FormErrors } from '../../domain/forms/FormErrors';
import { useExclusiveTask } from '../useExclusiveTask';

interface FormConfig<Values> {
  initialValues: Values;
  validateValues: (values: Values) => FormErrors<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
}

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** True while a submitted form is invalid. */
  hasErrors: boolean;
  /** `error` is set only after the first submit, so a half-typed value shows no message. */
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
  /** Changes several fields with one validation. */
  updateValues: (changes: Partial<Values>) => void;
  /** Ignores a call while a submission is running. */
  submitForm: () => Promise<void>;
}

/** formik with typed field names, and with one error message per top-level field. */
export function useForm<Values extends FormikValues>({
  initialValues,
  validateValues,
  onSubmit,
}: FormConfig<Values>): Form<Values> {
  const { isRunning, runTask } = useExclusiveTask();
  const formik = useFormik<Values>({
    initialValues,
    onSubmit,
    // formik counts a key as an error even when its value is undefined.
    validate: (values) =>
      Object.fromEntries(
        Object.entries(validateValues(values)).filter(([, message]) => message !== undefined),
      ),
  });

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: isRunning,
    hasErrors: formik.submitCount > 0 && !formik.isValid,
    getFieldProps: (name) => ({
      value: formik.values[name],
      onChange: (value) => formik.setFieldValue(name, value),
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
    }),
    updateValues: (changes) => formik.setValues((values) => ({ ...values, ...changes })),
    submitForm: () => runTask(formik.submitForm),
  };
}
