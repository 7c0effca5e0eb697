import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';

function Step({ number, text, isLast }) {
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
          <AppText variant="secondary" weight="bold" color="on-primary" maxFontSizeMultiplier={1.3}>
            {number}
          </AppText>
        </View>
        {!isLast && <View className="my-1 w-0.5 grow rounded-full bg-outline" />}
      </View>
      <AppText className={`flex-1 ${isLast ? '' : 'pb-5'}`}>{text}</AppText>
    </View>
  );
}

export function StepList({ steps }) {
  return (
    <Card role="list" className="p-4">
      {steps.map((text, index) => (
        <Step key={index} number={index + 1} text={text} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}
