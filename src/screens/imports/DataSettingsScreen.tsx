import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {ImportKind} from '#domain/imports';
import {Badge, type StatusBadge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {FormLayout} from '../../components/form/FormLayout';
import {Icon, type IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {SectionLabel} from '../../components/SectionLabel';
import {SettingsPage} from '../../components/shell/SettingsPage';
import type {RouteProps} from '../../navigation/types';
import {useCountReferenceTitlesQuery, useListImportsQuery, type ImportJob} from '../../services/api';
import {formatCount} from '../../utils/text';
import {ExportSheet, type ExportOption} from './components/ExportSheet';
import {OnixSheet} from './components/OnixSheet';
import {IMPORT_WORDING} from './importWording';

const IMPORT_OPTIONS: {kind: ImportKind; description: string; icon: IconName}[] = [
  {kind: 'titles', description: 'From a spreadsheet, Square, Shopify, Loyverse or Lightspeed', icon: 'bookshelf'},
  {kind: 'customers', description: 'With credit limits and opening balances', icon: 'account-multiple-outline'},
];

const EXPORT_OPTIONS: ExportOption[] = [
  {
    name: 'titles',
    title: 'Titles',
    description: 'Every title with its price, cost and stock',
    icon: 'bookshelf',
    hasPeriod: false,
  },
  {
    name: 'customers',
    title: 'Customers',
    description: 'Contact details, credit limits and balances',
    icon: 'account-multiple-outline',
    hasPeriod: false,
  },
  {
    name: 'sales',
    title: 'Sales',
    description: 'One row for each line of each receipt',
    icon: 'receipt-text-outline',
    hasPeriod: true,
  },
  {
    name: 'movements',
    title: 'Stock movements',
    description: 'Every copy in and out, with the reason',
    icon: 'swap-vertical',
    hasPeriod: true,
  },
];

const STATUS_BADGES: Record<ImportJob['status'], StatusBadge> = {
  uploaded: {label: 'Unfinished', tone: 'warning'},
  previewed: {label: 'Unfinished', tone: 'warning'},
  importing: {label: 'Importing', tone: 'primary'},
  failed: {label: 'Interrupted', tone: 'danger'},
  completed: {label: 'Done', tone: 'success'},
};

function Section({label, children}: {label: string; children: ReactNode}) {
  return (
    <View className="gap-2">
      <SectionLabel label={label} />
      <Card>{children}</Card>
    </View>
  );
}

export function DataSettingsScreen({navigation}: RouteProps<'DataSettings'>) {
  const {data: jobs} = useListImportsQuery();
  const {data: references} = useCountReferenceTitlesQuery();
  const [exportOption, setExportOption] = useState<ExportOption>();
  const [isLoadingOnix, setIsLoadingOnix] = useState(false);
  const chevron = <Icon name="chevron-right" color="textSecondary" />;

  return (
    <SettingsPage route="DataSettings">
      <FormLayout>
        <Section label="Import">
          {IMPORT_OPTIONS.map(({kind, description, icon}) => {
            const job = jobs?.items.find(item => item.kind === kind);
            return (
              <ListRow
                key={kind}
                title={IMPORT_WORDING[kind].screenTitle}
                subtitle={job?.fileName ?? description}
                leading={<IconTile icon={icon} tone="primary" />}
                trailing={job ? <Badge {...STATUS_BADGES[job.status]} /> : chevron}
                onPress={() => navigation.navigate('Import', {kind})}
              />
            );
          })}
          <ListRow
            title="Publishers’ book details"
            subtitle={
              references?.count
                ? `${formatCount(references.count, 'book')} from ONIX files`
                : 'ONIX files fill in a new title when you scan it'
            }
            leading={<IconTile icon="barcode-scan" tone="primary" />}
            trailing={chevron}
            onPress={() => setIsLoadingOnix(true)}
          />
        </Section>
        <Section label="Export">
          {EXPORT_OPTIONS.map(option => (
            <ListRow
              key={option.name}
              title={option.title}
              subtitle={option.description}
              leading={<IconTile icon={option.icon} />}
              trailing={<Icon name="share-variant-outline" color="textSecondary" />}
              onPress={() => setExportOption(option)}
            />
          ))}
        </Section>
      </FormLayout>
      {exportOption && <ExportSheet option={exportOption} onClose={() => setExportOption(undefined)} />}
      {isLoadingOnix && <OnixSheet onClose={() => setIsLoadingOnix(false)} />}
    </SettingsPage>
  );
}
