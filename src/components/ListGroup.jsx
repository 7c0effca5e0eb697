import { Children } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card that draws a divider between its children. */
export function ListGroup({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={`border-outline ${index > 0 ? 'border-t' : ''}`}>
          {row}
        </View>
      ))}
    </Card>
  );
}
