import { useField } from 'formik';

/** Returns a Formik field's value and setters, and its error once the user has left it. */
export function useFormField(name) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  return { value, error: touched ? error : undefined, setValue, setTouched };
}
