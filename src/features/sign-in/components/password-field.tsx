import { useState, type ComponentProps, type ReactNode } from 'react';

import { Field } from '@/components/field';
import { IconButton } from '@/components/icon-button';
import { useTexts } from '@/i18n/use-texts';

export function PasswordField(field: ComponentProps<typeof Field>): ReactNode {
  const words = useTexts().signIn;
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      action={
        <IconButton
          icon={shown ? 'hide' : 'show'}
          ink="quiet"
          label={shown ? words.hidePassword : words.showPassword}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
