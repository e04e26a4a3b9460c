import { useNavigation } from '@react-navigation/native';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';

import { ListRow, RowGroup, Section } from '../../../components/ui';
import { TaskRow } from '../../tasks';

export function TopTasks({ tasks }) {
  const navigation = useNavigation();
  return (
    <Section title="Top tasks for you" action={{ label: 'See all', onPress: () => navigation.navigate('Tasks') }}>
      <RowGroup>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {tasks.length === 0 && (
          <ListRow
            icon={CircleCheckBig}
            tint="green"
            title="No open tasks right now"
            subtitle="Look through jobs and gigs while you wait."
            onPress={() => navigation.navigate('Jobs')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
