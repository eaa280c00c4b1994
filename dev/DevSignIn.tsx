import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Row, Stack } from '@/components/layout/Stack';
import type { Role } from '@/generated/api';
import type { SignInOptions } from '@/screens/signIn/SignInScreen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import logins from './logins.json';

function TestLogins({ signIn }: { signIn(email: string, password: string): void }): ReactElement {
  const { t } = useTranslation();
  const centerNames = [...new Set(logins.users.map((user) => user.center))];
  return (
    <Stack gap="sm">
      {centerNames.map((centerName) => (
        <Stack key={centerName} gap="none">
          <Text variant="overline">Test logins · {centerName}</Text>
          <Row gap="none" isWrapping>
            {logins.users
              .filter((user) => user.center === centerName)
              .map(({ email, role }) => (
                <Button
                  key={email}
                  variant="link"
                  label={t(`terms.role.${role as Role}`)}
                  onPress={() => signIn(email, logins.password)}
                />
              ))}
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

export const devSignInOptions: SignInOptions = {
  defaultServerUrl: process.env.EXPO_PUBLIC_DEV_SERVER_URL,
  renderFooter: (signIn) => <TestLogins signIn={signIn} />,
};
