import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, Text, View, type ImageStyle, type TextStyle } from 'react-native';
import { Renderer, useMarkdown, type MarkedStyles } from 'react-native-marked';
import { useServices } from './hooks/useRuntime';
import { FONTS, useTheme, type Theme } from './theme/theme';

const MIN_COLUMN_WIDTH = 110;

/** Renders untrusted Markdown: an image becomes its description, and only web links open. */
class UntrustedRenderer extends Renderer {
  private readonly openUrl: (url: string) => void;
  private readonly imageTextStyle: TextStyle | undefined;

  constructor(openUrl: (url: string) => void, imageTextStyle: TextStyle | undefined) {
    super();
    this.openUrl = openUrl;
    this.imageTextStyle = imageTextStyle;
  }

  override image(_uri: string, description = '', _style?: ImageStyle): ReactNode {
    return this.text(description, this.imageTextStyle);
  }

  override linkImage(_href: string, uri: string, description?: string): ReactNode {
    return this.image(uri, description);
  }

  /** Fills the card, and scrolls only when its columns would be narrower than `MIN_COLUMN_WIDTH`. */
  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    return (
      <ScrollView
        key={this.getKey()}
        horizontal
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, width: header.length * MIN_COLUMN_WIDTH }}
      >
        <View className="my-1.5 flex-1 overflow-hidden rounded-xl border border-track">
          {[header, ...rows].map((cells, rowIndex) => (
            <View key={rowIndex} className={`flex-row ${rowIndex === 0 ? 'bg-control' : 'border-t border-track'}`}>
              {cells.map((cell, columnIndex) => (
                <View key={columnIndex} className="flex-1 p-2">
                  {cell}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    );
  }

  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!/^https?:\/\//i.test(href)) return this.text(children, style);
    return (
      <Text key={this.getKey()} role="link" style={style} onPress={() => this.openUrl(href)}>
        {children}
      </Text>
    );
  }
}

function createStyles({ colors }: Theme): MarkedStyles {
  const text: TextStyle = {
    color: colors.foreground,
    fontFamily: FONTS.body,
    fontSize: 15,
    fontStyle: 'normal',
    fontWeight: 'normal',
    lineHeight: 21,
  };
  const strong = { ...text, fontFamily: FONTS.strong };
  const heading = {
    ...strong,
    fontSize: 17,
    lineHeight: 23,
    marginVertical: 4,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const codeText = { ...text, fontFamily: 'monospace', fontSize: 13 };
  return {
    text,
    strong,
    codeText,
    li: text,
    strikethrough: text,
    h1: heading,
    h2: heading,
    h3: heading,
    h4: strong,
    h5: strong,
    h6: strong,
    em: { ...text, fontFamily: FONTS.emphasis },
    link: { ...text, color: colors.link, textDecorationLine: 'underline' },
    codespan: { ...codeText, backgroundColor: colors.control },
    code: { backgroundColor: colors.control, borderRadius: 10, padding: 12 },
    paragraph: { paddingVertical: 4 },
    blockquote: { borderLeftColor: colors.track, paddingLeft: 12, opacity: 1 },
    hr: { borderBottomColor: colors.separator },
  };
}

export function Markdown({ text }: { text: string }): ReactElement {
  const theme = useTheme();
  const { logger, system } = useServices();
  const options = useMemo(() => {
    const styles = createStyles(theme);
    const openUrl = (url: string): void =>
      void system.openUrl(url).catch(error => logger.logError('open a link', error));
    return { styles, renderer: new UntrustedRenderer(openUrl, styles.em) };
  }, [logger, system, theme]);
  return (
    <View>
      {useMarkdown(text, options).map((block, index) => (
        <Fragment key={index}>{block}</Fragment>
      ))}
    </View>
  );
}
