import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FactContent } from '../../../domain/memory/facts';
import { FactSummary } from '../../FactSummary';

export function FactListBody({ facts }: { facts: FactContent[] }): ReactElement {
  return (
    <View role="list" className="gap-3 rounded-xl bg-background p-3">
      {facts.map((fact, index) => (
        <View key={index} role="listitem" accessible>
          <FactSummary fact={fact} />
        </View>
      ))}
    </View>
  );
}
