import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { CheckboxField } from '@/components/controls/CheckboxField';
import { Field } from '@/components/controls/Field';
import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { FormTextField } from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Dialog } from '@/components/layout/Dialog';
import type { GatewayInput, GatewayRead, IssuedGateway, RoomRead } from '@/generated/api';
import { useSession } from '@/security/useSession';
import { useServerMutation } from '@/state/mutations';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { gatewaySchema } from './schemas';

interface GatewayDialogProps {
  /** Undefined for a new gateway. */
  gateway: GatewayRead | undefined;
  gateways: GatewayRead[];
  rooms: RoomRead[];
  onClose(): void;
}

export function GatewayDialog({
  gateway,
  gateways,
  rooms,
  onClose,
}: GatewayDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isRevoking, setIsRevoking] = useState(false);
  const ownRooms = rooms.filter(({ gatewayId }) => gatewayId === gateway?.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(gatewaySchema),
    defaultValues: { name: gateway?.name ?? '', roomIds: ownRooms.map(({ id }) => id) },
  });
  const { field, fieldState } = useController({ control, name: 'roomIds' });
  const create = useServerMutation((body: GatewayInput, api) => api.post('/gateways', { body }));
  const update = useServerMutation((body: GatewayInput, api) =>
    api.put('/gateways/{gateway_id}', { path: { gateway_id: gateway?.id ?? '' }, body }),
  );
  const save = gateway ? update : create;
  useSaveEffect(update, t('common.saved'), onClose);

  function describeRoom(room: RoomRead): string | undefined {
    const owner = gateways.find(({ id }) => id === room.gatewayId && id !== gateway?.id);
    return owner && t('environment.gateway.takesOver', { name: owner.name });
  }

  if (create.data) {
    const chosenRooms = rooms.filter(({ id }) => field.value.includes(id));
    return <KeyDialog issued={create.data} rooms={chosenRooms} onClose={onClose} />;
  }
  if (gateway && isRevoking) return <RevokeDialog gateway={gateway} onClose={onClose} />;
  return (
    <Dialog
      isForm
      title={t(gateway ? 'environment.gateway.edit' : 'environment.gateway.add')}
      onClose={onClose}
      footer={
        <>
          <MainAction
            label={t(gateway ? 'common.save' : 'environment.gateway.create')}
            mutation={save}
            onPress={handleSubmit((values) => save.mutate(values))}
          />
          {gateway && (
            <Button label={t('environment.gateway.revoke')} onPress={() => setIsRevoking(true)} />
          )}
        </>
      }
    >
      <FormTextField control={control} name="name" label={t('environment.gateway.name')} />
      <Field label={t('environment.gateway.rooms')} error={fieldState.error?.message}>
        {rooms.map((room) => (
          <CheckboxField
            key={room.id}
            label={room.name}
            hint={describeRoom(room)}
            value={field.value.includes(room.id)}
            onChange={(isChecked) =>
              field.onChange(
                isChecked ? [...field.value, room.id] : field.value.filter((id) => id !== room.id),
              )
            }
          />
        ))}
      </Field>
      {gateway && <RoomIds rooms={ownRooms} />}
    </Dialog>
  );
}

interface KeyDialogProps {
  issued: IssuedGateway;
  rooms: RoomRead[];
  onClose(): void;
}

function KeyDialog({ issued, rooms, onClose }: KeyDialogProps): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useSession();
  return (
    <Dialog
      isForm
      title={t('environment.gateway.keyTitle', { name: issued.gateway.name })}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          isLarge
          label={t('environment.gateway.keySaved')}
          onPress={onClose}
        />
      }
    >
      <Banner
        tone="amber"
        icon="key-outline"
        title={t('environment.gateway.keyWarning')}
        message={t('environment.gateway.selectHint')}
      />
      <SelectableValue label={t('environment.gateway.key')} value={issued.key} />
      <SelectableValue
        label={t('environment.gateway.address')}
        value={`${serverUrl}/env-readings`}
      />
      <RoomIds rooms={rooms} />
    </Dialog>
  );
}

/** What the gateway must send as `roomId`. */
function RoomIds({ rooms }: { rooms: RoomRead[] }): ReactElement[] {
  const { t } = useTranslation();
  return rooms.map(({ id, name }) => (
    <SelectableValue key={id} label={t('environment.gateway.roomId', { room: name })} value={id} />
  ));
}

function SelectableValue({ label, value }: { label: string; value: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label={label}>
      <Text
        selectable
        variant="code"
        color="text"
        style={[styles.value, { backgroundColor: colors.panel }]}
      >
        {value}
      </Text>
    </Field>
  );
}

function RevokeDialog({
  gateway,
  onClose,
}: {
  gateway: GatewayRead;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const revoke = useServerMutation((_: void, api) =>
    api.post('/gateways/{gateway_id}/revoke', { path: { gateway_id: gateway.id } }),
  );
  useSaveEffect(revoke, t('environment.gateway.revokedToast'), onClose);
  return (
    <Dialog
      title={t('environment.gateway.revokeTitle', { name: gateway.name })}
      onClose={onClose}
      footer={
        <MainAction
          variant="danger"
          label={t('environment.gateway.revoke')}
          mutation={revoke}
          onPress={revoke.mutate}
        />
      }
    >
      <Text>{t('environment.gateway.revokeMessage')}</Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({ value: { padding: spacing.md, borderRadius: radius.control } });
