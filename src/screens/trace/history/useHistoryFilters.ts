import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/controls/ChoiceField';
import { sortByName } from '@/domain/search';
import type { LoadStatusFilter, PackStatus } from '@/generated/api';
import type { LoadFilters, PackFilters } from '@/state/traces';
import { useCollection } from '@/state/workingSet';
import { PACK_STATUS_APPEARANCES } from '@/theme/icons';

export type HistoryTab = 'loads' | 'packs';
type SelectName = 'machine' | 'status' | 'templateId' | 'deptId';
type FilterValues = Record<SelectName | 'from' | 'to', string>;

export interface HistoryFilters {
  tab: HistoryTab;
  selectTab(tab: HistoryTab): void;
  /** The empty string means no filter. `machine` is a machine's id or a kind of load. */
  values: FilterValues;
  setValue(name: keyof FilterValues, value: string): void;
  clearValues(): void;
  activeCount: number;
  selects: { name: SelectName; label: string; options: Option[] }[];
  /** The labels of the chosen options. */
  activeLabels: string[];
  loadQuery: LoadFilters;
  packQuery: PackFilters;
}

const NO_FILTERS = { from: '', to: '', machine: '', status: '', templateId: '', deptId: '' };
const LOAD_STATUSES: LoadStatusFilter[] = ['running', 'pass', 'fail', 'recalled'];
const PACK_STATUSES = Object.keys(PACK_STATUS_APPEARANCES) as PackStatus[];

function findLoadKind(machine: string): LoadFilters['kind'] {
  return machine === 'wash' || machine === 'sterilize' ? machine : undefined;
}

/** Deactivated records are offered too, because they have a history. */
function useSelects(tab: HistoryTab): HistoryFilters['selects'] {
  const { t, i18n } = useTranslation();
  const toOptions = (records: Iterable<{ id: string; name: string }>) =>
    sortByName([...records], i18n.language).map(({ id, name }) => ({ value: id, label: name }));
  const machines = [...useCollection('equipment').values()].filter(
    ({ kind }) => kind === 'washer' || kind === 'sterilizer',
  );
  const templates = toOptions(useCollection('templates').values());
  const departments = toOptions(useCollection('departments').values());
  const kinds = [
    { value: 'sterilize', label: t('trace.history.allSterilizers') },
    { value: 'wash', label: t('trace.history.allWashers') },
  ];
  const statuses =
    tab === 'loads'
      ? LOAD_STATUSES.map((value) => ({ value, label: t(`trace.load.status.${value}`) }))
      : PACK_STATUSES.map((value) => ({ value, label: t(`terms.packStatus.${value}`) }));
  const machineOptions = [...(tab === 'loads' ? kinds : []), ...toOptions(machines)];
  return [
    { name: 'machine', label: t('trace.history.machine'), options: machineOptions },
    { name: 'status', label: t('trace.history.status'), options: statuses },
    { name: 'templateId', label: t('trace.history.set'), options: templates },
    { name: 'deptId', label: t('terms.department'), options: departments },
  ];
}

export function useHistoryFilters(initialTab: HistoryTab, equipmentId = ''): HistoryFilters {
  const [tab, setTab] = useState(initialTab);
  const [values, setValues] = useState<FilterValues>({ ...NO_FILTERS, machine: equipmentId });
  const selects = useSelects(tab);
  const kind = findLoadKind(values.machine);
  const commonQuery = {
    from: values.from || undefined,
    to: values.to || undefined,
    equipmentId: kind ? undefined : values.machine || undefined,
    templateId: values.templateId || undefined,
    deptId: values.deptId || undefined,
  };
  return {
    tab,
    selectTab(nextTab) {
      if (nextTab === tab) return;
      setTab(nextTab);
      // Loads and packs have different statuses, and only loads have a kind.
      setValues({ ...values, status: '', machine: kind ? '' : values.machine });
    },
    values,
    setValue: (name, value) => setValues({ ...values, [name]: value }),
    clearValues: () => setValues(NO_FILTERS),
    activeCount: Object.values(values).filter(Boolean).length,
    selects,
    activeLabels: selects.flatMap(
      ({ name, options }) => options.find(({ value }) => value === values[name])?.label ?? [],
    ),
    loadQuery: {
      ...commonQuery,
      kind,
      status: LOAD_STATUSES.find((status) => status === values.status),
    },
    packQuery: { ...commonQuery, status: PACK_STATUSES.find((status) => status === values.status) },
  };
}
