import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/security/useSession';
import { useActiveRecords } from '@/state/workingSet';

import { buildDepartmentOption } from './options';
import type { Option } from '../controls/ChoiceField';
import { SelectField, type SelectFieldProps } from '../controls/SelectField';
import { Banner } from '../feedback/Banner';

export interface DepartmentFieldProps extends Omit<SelectFieldProps, 'options'> {
  /** Offered after the departments. */
  extraOption?: Option;
}

export function DepartmentField({ extraOption, ...props }: DepartmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = usePermission('administer');
  const options = useActiveRecords('departments').map(buildDepartmentOption);
  if (options.length === 0) {
    return (
      <Banner
        tone={props.error ? 'red' : 'blue'}
        message={t(isAdmin ? 'collect.noDepartments' : 'collect.noDepartmentsAskAdmin')}
        action={
          isAdmin
            ? { label: t('common.add'), onPress: () => navigation.navigate('Departments') }
            : undefined
        }
      />
    );
  }
  return <SelectField options={extraOption ? [...options, extraOption] : options} {...props} />;
}
