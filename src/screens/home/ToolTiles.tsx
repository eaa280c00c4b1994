import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Stack';
import { SECTION_PERMISSIONS } from '@/config/sections';
import { getEquipmentState, isMaintenanceNear } from '@/domain/equipment';
import { joinDetails } from '@/domain/formatter';
import { hasPermission, usePermission, useSession } from '@/security/useSession';
import { useCostReport, useCurrentMonth } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { useToday } from '@/state/time';
import { useActiveRecords, useCollection } from '@/state/workingSet';
import { SECTION_APPEARANCES } from '@/theme/icons';

import { type ToolSummary, ToolTile } from './ToolTile';

const TOOL_NAMES = [
  'ReportUse',
  'Trace',
  'Quality',
  'Equipment',
  'Environment',
  'Costs',
  'Admin',
] as const;

type ToolName = (typeof TOOL_NAMES)[number];

function useCostsSummary(): ToolSummary {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const totals = useCostReport(useCurrentMonth()).data?.current;
  if (!totals?.revenueCents && !totals?.costCents) return { text: t('home.costs') };
  return { text: t('costs.homeMargin', { amount: formatter.formatMoney(totals.marginCents) }) };
}

function useEquipmentSummary(): ToolSummary {
  const { t } = useTranslation();
  const today = useToday();
  const machines = useActiveRecords('equipment');
  const states = machines.map((machine) => getEquipmentState(machine, today).state);
  const outCount = states.filter((state) => state === 'out_of_service').length;
  const dueCount = states.filter((state) => state === 'due').length;
  const nearCount = machines.filter((machine) => isMaintenanceNear(machine, today)).length;
  const text = joinDetails(
    outCount > 0 && t('equipment.outCount', { count: outCount }),
    dueCount > 0 && t('equipment.dueCount', { count: dueCount }),
    nearCount > 0 && t('equipment.nearCount', { count: nearCount }),
  );
  return text ? { text, tone: 'amber' } : { text: t('home.equipment') };
}

function useToolSummaries(): Record<ToolName, ToolSummary> {
  const { t } = useTranslation();
  const canTracePatients = usePermission('trace_patient');
  const equipmentSummary = useEquipmentSummary();
  const alarmCount = useCollection('alarms').size;
  const issueCount = useCollection('issues').size;
  return {
    ReportUse: { text: t('home.reportUse') },
    Trace: { text: t(canTracePatients ? 'home.traceByPatient' : 'home.traceByPack') },
    Quality: {
      text: issueCount ? t('home.openIssues', { count: issueCount }) : t('home.noOpenIssues'),
    },
    Equipment: equipmentSummary,
    Environment: alarmCount
      ? { text: t('environment.alarm.openCount', { count: alarmCount }), tone: 'red' }
      : { text: t('environment.alarm.noneOpen') },
    Costs: useCostsSummary(),
    Admin: { text: t('home.admin') },
  };
}

export function ToolTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const canManageQuality = usePermission('manage_quality');
  const summaries = useToolSummaries();
  return (
    <Row align="stretch" isWrapping>
      {TOOL_NAMES.filter((tool) => hasPermission(user, SECTION_PERMISSIONS[tool])).map((tool) => (
        <ToolTile
          key={tool}
          appearance={SECTION_APPEARANCES[tool]}
          title={t(`terms.section.${tool}`)}
          summary={summaries[tool]}
          isFullWidth={tool === 'ReportUse'}
          onPress={() => navigation.navigate(tool)}
        />
      ))}
      {!canManageQuality && (
        <ToolTile
          appearance={{ icon: 'flag-outline', tone: 'indigo' }}
          title={t('home.reportIssue')}
          isFullWidth
          summary={{ text: t('home.reportIssueHint') }}
          onPress={() => navigation.navigate('ReportIssue', {})}
        />
      )}
    </Row>
  );
}
