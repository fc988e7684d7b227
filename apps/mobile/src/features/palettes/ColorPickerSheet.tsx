import { convertHexToHsl, convertHslToHex, type HslColor, parseHexCode } from '@crochet/calculators';
import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/FormSheet';
import { HStack, VStack } from '../../ui/Stack';
import { Swatch } from '../../ui/Swatch';
import { TextField } from '../../ui/TextField';
import { ChannelSlider } from './ChannelSlider';
import { ShadeGrid } from './ShadeGrid';

interface ColorPickerSheetProps {
  initialHex: string;
  onSelect: (hex: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

const MAX_CODE_LENGTH = 9;

export function ColorPickerSheet({ initialHex, onSelect, onDelete, onClose }: ColorPickerSheetProps): ReactElement {
  const [code, setCode] = useState(initialHex.toUpperCase());
  // Held beside the code, since a grey's code has no hue for the slider to return to.
  const [hsl, setHsl] = useState(() => convertHexToHsl(initialHex));
  const hex = parseHexCode(code);

  function changeCode(text: string): void {
    const typedHex = parseHexCode(text);
    setCode(text);
    setHsl(typedHex === undefined ? hsl : convertHexToHsl(typedHex));
  }

  function changeHsl(next: HslColor): void {
    setHsl(next);
    setCode(convertHslToHex(next).toUpperCase());
  }

  function selectColor(): void {
    onSelect(hex ?? initialHex);
    onClose();
  }

  return (
    <FormSheet title="Choose a colour" noun="colour" isDirty={hex !== initialHex} onDelete={onDelete} onClose={onClose}>
      <HStack gap="lg" align="flex-start">
        <Swatch hex={hex ?? convertHslToHex(hsl)} size={72} />
        <VStack flex={1}>
          <TextField
            label="Colour code"
            value={code}
            onChangeText={changeCode}
            error={hex === undefined ? 'Enter a code such as #A84A32.' : undefined}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_CODE_LENGTH}
          />
        </VStack>
      </HStack>
      <ShadeGrid selectedHex={hex} onSelect={(shadeHex) => changeCode(shadeHex.toUpperCase())} />
      <VStack gap="none">
        <ChannelSlider label="Hue" channel="h" hsl={hsl} onChange={changeHsl} />
        <ChannelSlider label="Saturation" channel="s" hsl={hsl} onChange={changeHsl} />
        <ChannelSlider label="Lightness" channel="l" hsl={hsl} onChange={changeHsl} />
      </VStack>
      <Button label="Use this colour" disabled={hex === undefined} onPress={selectColor} />
    </FormSheet>
  );
}
