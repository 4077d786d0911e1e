import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui';

import { LINE_HEIGHT_EM, fitCalloutFontSize, type Box } from '../domain/textFit';

/** Shows one step per line, as large as the space allows. */
export function SpokenText({
  lines,
  color,
}: {
  lines: readonly string[];
  color: string;
}): ReactElement {
  const [box, setBox] = useState<Box>({ width: 0, height: 0 });
  const fontSize = fitCalloutFontSize(lines, box);
  return (
    <View
      testID="spoken-text"
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      style={styles.area}
    >
      {lines.map((line, lineIndex) => (
        <AppText
          key={lineIndex}
          variant="display"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={{ color, fontSize, lineHeight: Math.floor(fontSize * LINE_HEIGHT_EM) }}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, minHeight: 0, justifyContent: 'center' } });
