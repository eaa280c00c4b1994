import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { CheckboxField } from '@/components/controls/CheckboxField';
import { Field } from '@/components/controls/Field';
import { FormCheckboxField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { Row } from '@/components/layout/Stack';
import { requireChoice, requireEmail, requireText } from '@/domain/fields';
import type { Permission, Role, UserInvitation, UserRead } from '@/generated/api';
import { ROLE_PERMISSIONS, STATIONS } from '@/generated/rules';
import { showToast } from '@/state/toast';

import { IssueCodeButton } from './CodeDialog';
import { getStationName, type GrantableStation } from './stations';
import { EditorFrame } from '../records/RecordBrowser';
import { useRecordForm } from '../records/useRecordForm';
import type { RecordSelection } from '../records/useRecordSelection';

const ROLES = Object.keys(ROLE_PERMISSIONS) as Role[];

function listGrantableStations(role: Role): GrantableStation[] {
  const rolePermissions: readonly Permission[] = ROLE_PERMISSIONS[role];
  return STATIONS.filter((station) => !rolePermissions.includes(station));
}

const userSchema = z
  .object({
    displayName: requireText(),
    email: requireEmail(),
    role: requireChoice<Role>(),
    extraStations: z.array(z.custom<Permission>()),
    active: z.boolean(),
  })
  .transform((values) => ({
    ...values,
    extraStations: listGrantableStations(values.role).filter((station) =>
      values.extraStations.includes(station),
    ),
  }));

interface UserEditorProps {
  user: UserRead | undefined;
  selection: RecordSelection;
  onCodeIssued(invitation: UserInvitation): void;
}

export function UserEditor({ user, selection, onCodeIssued }: UserEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, saving } = useRecordForm({
    schema: userSchema,
    storedValues: user ?? { displayName: '', email: '', role: '', extraStations: [], active: true },
    storedVersion: user?.version,
    save: (values, version, api): Promise<UserRead | UserInvitation> =>
      user
        ? api.put('/users/{user_id}', { path: { user_id: user.id }, body: { ...values, version } })
        : api.post('/users', { body: values }),
    onSaved(savedUser) {
      if ('invitationCode' in savedUser) onCodeIssued(savedUser);
      else showToast(t('admin.saved', { name: savedUser.displayName }));
      selection.closeEditor();
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' }) as Role | '';
  const stations = role ? listGrantableStations(role) : [];
  return (
    <EditorFrame
      title={t(user ? 'admin.users.edit' : 'admin.users.new')}
      saveLabel={t(user ? 'admin.users.save' : 'admin.users.invite')}
      selection={selection}
      saving={saving}
    >
      <FormTextField control={control} name="displayName" label={t('admin.field.displayName')} />
      <FormTextField
        control={control}
        name="email"
        label={t('admin.field.email')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormSelectField
        control={control}
        name="role"
        label={t('admin.field.role')}
        hint={role ? t(`admin.users.roleHint.${role}`) : undefined}
        options={ROLES.map((value) => ({
          value,
          label: t(`terms.role.${value}`),
          description: t(`admin.users.roleHint.${value}`),
        }))}
      />
      {stations.length > 0 && (
        <Controller
          control={control}
          name="extraStations"
          render={({ field }) => (
            <StationsField stations={stations} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      {user && (
        <FormCheckboxField
          control={control}
          name="active"
          label={t('admin.field.active')}
          hint={t('admin.users.activeHint')}
        />
      )}
      {user?.active && (
        <IssueCodeButton
          label={t(user.hasPassword ? 'admin.users.resetPassword' : 'admin.users.inviteAgain')}
          userId={user.id}
          preferMail
          onCodeIssued={onCodeIssued}
        />
      )}
    </EditorFrame>
  );
}

interface StationsFieldProps {
  stations: readonly GrantableStation[];
  value: readonly Permission[];
  onChange(value: Permission[]): void;
}

function StationsField({ stations, value, onChange }: StationsFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('admin.field.extraStations')}>
      <Row gap="none" isWrapping>
        {stations.map((station) => (
          <View key={station} style={{ width: '50%' }}>
            <CheckboxField
              label={getStationName(station)}
              value={value.includes(station)}
              onChange={(isGranted) =>
                onChange(
                  STATIONS.filter((other) =>
                    other === station ? isGranted : value.includes(other),
                  ),
                )
              }
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}
