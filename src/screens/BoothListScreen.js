import ListRow from '../components/ListRow';
import QueryContent from '../components/QueryContent';
import ScrollPage from '../components/ScrollPage';
import { listBoothSummaries } from '../db/boothSummaries';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export default function BoothListScreen({ navigation }) {
  const query = useDatabaseQuery(listBoothSummaries);
  return (
    <QueryContent query={query}>
      {(booths) => (
        <ScrollPage>
          {booths.map((booth) => (
            <ListRow
              key={booth.id}
              label={booth.name}
              onPress={() => navigation.navigate('BoothHub', { boothId: booth.id })}
            />
          ))}
        </ScrollPage>
      )}
    </QueryContent>
  );
}
