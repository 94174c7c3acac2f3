import ExportButton from '../components/export/ExportButton';
import HubTabLayout from '../components/HubTabLayout';
import QueryContent from '../components/QueryContent';
import DayFilterChips from '../components/records/DayFilterChips';
import EmptyRecords from '../components/records/EmptyRecords';
import SaleList from '../components/records/SaleList';
import { useCurrentBooth } from '../context/BoothContext';
import { listSaleDays } from '../db/saleDays';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useDayFilter } from '../hooks/useDayFilter';

export default function RecordsScreen() {
  const booth = useCurrentBooth();
  const [day, setDay] = useDayFilter(booth.id, 'records');
  const saleDaysQuery = useDatabaseQuery(listSaleDays, { boothId: booth.id });

  function renderRecords(saleDays) {
    if (saleDays.length === 0) return <EmptyRecords booth={booth} />;
    const emptyDayState = <EmptyRecords booth={booth} isFiltered onClearFilter={() => setDay(null)} />;
    return (
      <>
        <DayFilterChips saleDays={saleDays} selectedDay={day} onSelect={setDay} />
        <SaleList key={String(day)} booth={booth} day={day} saleDays={saleDays} emptyState={emptyDayState} />
      </>
    );
  }

  return (
    <HubTabLayout action={<ExportButton />}>
      <QueryContent query={saleDaysQuery}>{renderRecords}</QueryContent>
    </HubTabLayout>
  );
}
