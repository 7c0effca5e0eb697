import { View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeading } from '../../../components/SectionHeading';

export function SettingsSection({ title, children }) {
  return (
    <View className="gap-2 pb-1">
      <SectionHeading title={title} variant="subtle" />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}
