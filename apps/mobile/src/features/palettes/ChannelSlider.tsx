import { convertHslToHex, type HslColor } from '@crochet/calculators';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Slider } from '../../ui/Slider';
import { Caption } from '../../ui/Text';
import { MIN_TARGET_SIZE } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

interface ChannelSliderProps {
  label: string;
  channel: keyof HslColor;
  hsl: HslColor;
  onChange: (hsl: HslColor) => void;
}

const CHANNEL_MAXIMUMS = { h: 359, s: 100, l: 100 };
const STOP_OFFSETS = [0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6, 1];
const TRACK_HEIGHT = 12;

/** A slider whose track shows the colors that it leads to. */
export function ChannelSlider({ label, channel, hsl, onChange }: ChannelSliderProps): ReactElement {
  const colors = useColors();
  const maximum = CHANNEL_MAXIMUMS[channel];
  return (
    <View>
      <Caption variant="captionBold">{label}</Caption>
      <View>
        <Svg width="100%" height={TRACK_HEIGHT} style={styles.track}>
          <Defs>
            <LinearGradient id={`channel-${channel}`}>
              {STOP_OFFSETS.map((offset) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={convertHslToHex({ ...hsl, [channel]: offset * maximum })}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={TRACK_HEIGHT} rx={TRACK_HEIGHT / 2} fill={`url(#channel-${channel})`} />
        </Svg>
        <Slider
          label={label}
          step={1}
          maximumValue={maximum}
          value={hsl[channel]}
          onValueChange={(value) => onChange({ ...hsl, [channel]: value })}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={colors.text}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: (MIN_TARGET_SIZE - TRACK_HEIGHT) / 2 },
});
