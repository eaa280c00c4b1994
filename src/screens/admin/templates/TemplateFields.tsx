import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { FormCheckboxField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { buildMaterialOption } from '@/components/forms/options';
import { Row } from '@/components/layout/Stack';
import { sortByName } from '@/domain/search';
import { useSession } from '@/security/useSession';
import { useCollection } from '@/state/workingSet';

import { AllowedProgramsField } from './AllowedProgramsField';
import { LayoutPhotoField } from './LayoutPhotoField';
import type { TemplateControl } from './templateSchema';

interface TemplateFieldsProps {
  control: TemplateControl;
  isStored: boolean;
}

export function TemplateFields({ control, isStored }: TemplateFieldsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useSession().user.center;
  const materialId = useWatch({ control, name: 'packingMaterialId' });
  const materials = sortByName(useCollection('materials').values(), i18n.language).filter(
    ({ id, active }) => active || id === materialId,
  );
  return (
    <>
      <FormTextField control={control} name="name" label={t('admin.field.name')} />
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="code"
          label={t('admin.field.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          style={{ flex: 1 }}
        />
        <FormTextField
          control={control}
          name="rateCents"
          label={t('admin.field.rateCents')}
          unit={currency}
          inputMode="decimal"
          style={{ flex: 1 }}
        />
      </Row>
      {materials.length === 0 && (
        <Banner
          tone="amber"
          action={{
            label: t('admin.templates.addMaterialFirst'),
            onPress: () => navigation.navigate('Materials'),
          }}
        />
      )}
      <FormSelectField
        control={control}
        name="packingMaterialId"
        label={t('admin.field.packingMaterialId')}
        options={materials.map(buildMaterialOption)}
      />
      <AllowedProgramsField control={control} />
      <FormCheckboxField
        control={control}
        name="isImplant"
        label={t('admin.field.isImplant')}
        hint={t('admin.templates.implantHint')}
      />
      <LayoutPhotoField control={control} />
      {isStored && (
        <FormCheckboxField
          control={control}
          name="active"
          label={t('admin.field.active')}
          hint={t('admin.activeHint')}
        />
      )}
    </>
  );
}
