import type { ReactElement } from 'react';
import type { FieldPathByValue, UseFormReturn } from 'react-hook-form';
import { Field } from '../ui/Field';

interface Account {
  username: string;
  password: string;
}

interface Props<Values extends Account, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Says what an empty password field means. */
  passwordHint?: string;
  onSubmit: () => void;
}

/** The username and password of any form that has them, as a password manager expects them. */
export function AccountFields<Values extends Account, Output>({
  form,
  passwordHint,
  onSubmit,
}: Props<Values, Output>): ReactElement {
  const pathOf = (name: keyof Account): FieldPathByValue<Values, string> =>
    name as FieldPathByValue<Values, string>;
  return (
    <>
      <Field
        control={form.control}
        name={pathOf('username')}
        label="Username"
        icon="user"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(pathOf('password'))}
      />
      <Field
        control={form.control}
        name={pathOf('password')}
        label="Password"
        icon="lock"
        secret
        placeholder={passwordHint}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
