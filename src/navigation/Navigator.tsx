import {
  NavigationContainer,
  type NavigationState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useState } from 'react';
import { Portal } from 'react-native-paper';

import { Row, Stack } from '@/components/layout/Stack';
import type { RouteParams } from '@/config/routes';
import { hasPermission, useSession } from '@/security/useSession';
import { SECTION_APPEARANCES, type SectionName } from '@/theme/icons';
import { buildNavigationTheme } from '@/theme/libraryThemes';
import { useIsWide, useTheme } from '@/theme/useTheme';

import { AlarmNotifier } from './AlarmNotifier';
import { Rail } from './Rail';
import { ROUTES } from './routes';

const NativeStack = createNativeStackNavigator<RouteParams>();

function findActiveSection(state: NavigationState | undefined): SectionName {
  const route = state?.routes.findLast(({ name }) => name in SECTION_APPEARANCES);
  return (route?.name as SectionName | undefined) ?? 'Home';
}

/** One stack with Home at its root. On a tablet the rail stands beside it. */
export function Navigator(): ReactElement {
  const theme = useTheme();
  const isWide = useIsWide();
  const { user } = useSession();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [activeSection, setActiveSection] = useState<SectionName>('Home');

  function openSection(section: SectionName): void {
    const routes = [{ name: 'Home', key: navigationRef.getRootState()?.routes[0]?.key }];
    navigationRef.reset(
      section === 'Home'
        ? { index: 0, routes }
        : { index: 1, routes: [...routes, { name: section }] },
    );
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={buildNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={(state) => setActiveSection(findActiveSection(state))}
    >
      {isReady && (
        <AlarmNotifier onOpen={(alarmId) => navigationRef.navigate('Alarm', { alarmId })} />
      )}
      {/* Dialogs render here, so that they can use the session and navigate. */}
      <Portal.Host>
        <Row gap="none" align="stretch" isFlexible>
          {isWide && <Rail activeSection={activeSection} onSelect={openSection} />}
          <Stack isFlexible>
            <NativeStack.Navigator
              screenOptions={{
                headerShown: false,
                freezeOnBlur: true,
                animation: isWide ? 'none' : 'default',
              }}
            >
              {ROUTES.filter(({ permissions = [] }) => hasPermission(user, permissions)).map(
                ({ name, component }) => (
                  <NativeStack.Screen
                    key={name}
                    name={name}
                    component={component as ComponentType}
                  />
                ),
              )}
            </NativeStack.Navigator>
          </Stack>
        </Row>
      </Portal.Host>
    </NavigationContainer>
  );
}
