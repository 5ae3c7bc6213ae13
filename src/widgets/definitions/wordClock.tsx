import WholeWord from 'lucide-react-native/icons/whole-word';
import type { ReactElement } from 'react';
import { useFormatter } from '../../components/hooks/useLocalization';
import { TEXT_SHADOW } from '../../components/launcher/Tile';
import { fitParagraphs } from '../../domain/widgets/fitting';
import { spellTime } from '../../domain/widgets/timeInWords';
import { Card } from '../components/frame';
import { WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { Glow } from '../graphics/Glow';
import { useWidgetNow } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

function WordClock(): ReactElement {
  const { width, height } = useWidget();
  const { hasCard } = useWidgetConfig('wordClock');
  const date = new Date(useWidgetNow());
  const { lines: parts, hourLineIndex } = spellTime(date.getHours(), date.getMinutes(), useFormatter().language);
  const breakableParts = parts.map(part => (width < 110 ? part.replace('-', '- ') : part));
  const { size, lines } = fitParagraphs(breakableParts, { width: width * 0.97, height }, 1.3);
  return (
    <Card
      key={String(hasCard)}
      isTransparent={!hasCard}
      backdrop={<Glow color="violet" />}
      label={parts.join(' ')}
      onPress={useRouteOpener({ name: 'Schedule' })}
      className="justify-center"
    >
      {lines.map(({ text, paragraphIndex }, index) => (
        <WidgetText
          key={index}
          size={size}
          weight={paragraphIndex === hourLineIndex ? 'bold' : paragraphIndex === 0 && size >= 24 ? 'thin' : 'regular'}
          tone={paragraphIndex === hourLineIndex ? 'link' : 'foreground'}
          className={hasCard ? '' : TEXT_SHADOW}
        >
          {text}
        </WidgetText>
      ))}
    </Card>
  );
}

export const wordClock: WidgetDefinition = { icon: WholeWord, color: 'violet', Content: WordClock };
