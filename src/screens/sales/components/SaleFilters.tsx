import {useState} from 'react';
import {ChipGroup} from '../../../components/Chip';
import {useServices} from '../../../context/ServicesContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useListSalesQuery} from '../../../services/api';
import {getToday} from '../../../utils/dates';
import type {SaleFilter} from '../useSaleSearch';

type FilterName = 'all' | 'today' | 'date' | 'unfinished';

function getFilterName({filter, date}: SaleFilter, today: string): FilterName {
  if (date) return date === today ? 'today' : 'date';
  return filter ?? 'all';
}

export function SaleFilters({filter, onChange}: {filter: SaleFilter; onChange: (filter: SaleFilter) => void}) {
  const {DatePicker} = useServices();
  const {formatDate} = useFormatters();
  const today = getToday(useShop().timeZone);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const unfinishedCount = useListSalesQuery({filter: 'unfinished'}).data?.items.length ?? 0;
  const selectedName = getFilterName(filter, today);

  const options: {value: FilterName; label: string}[] = [
    {value: 'all', label: 'All'},
    {value: 'today', label: 'Today'},
    {value: 'date', label: filter.date && filter.date !== today ? formatDate(filter.date) : 'Pick a day'},
  ];
  if (unfinishedCount > 0 || selectedName === 'unfinished') {
    options.push({value: 'unfinished', label: `Needs attention ${unfinishedCount}`});
  }

  function selectFilter(name: FilterName) {
    if (name === 'date') setIsPickingDate(true);
    else onChange({all: {}, today: {date: today}, unfinished: {filter: 'unfinished' as const}}[name]);
  }

  function selectDate(date: string) {
    setIsPickingDate(false);
    onChange({date});
  }

  return (
    <>
      <ChipGroup options={options} value={selectedName} onChange={selectFilter} />
      {isPickingDate && (
        <DatePicker
          title="Day of sale"
          value={filter.date ?? today}
          onChange={selectDate}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
