import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { expandSection } from '@crochet/pattern';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { ServicesContext } from '../../hooks/useServices';
import { StoresContext } from '../../hooks/useStores';
import { openTestStores } from '../../testing/openTestStores';
import { storeSettings } from '../../testing/storeSettings';
import { createPattern } from '../tracker/testing/builders';
import { ChartCanvas } from './ChartCanvas';
import { ChartPreview } from './ChartPreview';
import { ChartView } from './ChartView';
import { PathLayers } from './PathLayers';

const BLANKET = createPattern(`Ch 201.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (200)
Rows 2-200: Ch 1, sc in each st across, turn. (200)`);
const DISC = createPattern('Rnd 1: 6 sc in magic ring (6)\nRnd 2: inc x 6 (12)');

function renderWithSettings(element, settings) {
  const services = createFakeServices();
  storeSettings(services, settings);
  const stores = openTestStores(services);
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ServicesContext value={services}>
        <StoresContext value={stores}>{children}</StoresContext>
      </ServicesContext>
    </SafeAreaInsetsContext>
  );
  render(element, { wrapper });
}

/** Returns a function that moves the chart to another stitch. */
function renderChart({ content = BLANKET, workedRowIndex = 0, stitchIndex = 0, marks, settings }) {
  const expansion = expandSection(content, 0);
  const createElement = (position) => (
    <ChartView
      {...{ content, expansion, marks, ...position }}
      sectionIndex={0}
      stitchEndIndex={position.stitchIndex + 1}
    />
  );
  renderWithSettings(createElement({ workedRowIndex, stitchIndex }), settings);
  return (position) => screen.rerender(createElement(position));
}

const getLayerProps = () => screen.UNSAFE_getAllByType(PathLayers).map(({ props }) => props);
const getCamera = () => screen.UNSAFE_getAllByType(ChartCanvas).at(-1).props.camera;
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

/** Returns the test ids of the rows that `action` renders. */
function findRenderedRows(action) {
  const previousProps = getLayerProps();
  action();
  return getLayerProps()
    .filter((props) => !previousProps.includes(props))
    .map(({ testID }) => testID);
}

describe('ChartView', () => {
  it.each([
    [BLANKET, 14, 'Chart, row 15 highlighted'],
    [DISC, 1, 'Chart, round 2 highlighted'],
    [DISC, 2, 'Chart, all rounds done'],
  ])('names the highlighted row (case %#)', (content, workedRowIndex, label) => {
    renderChart({ content, workedRowIndex });
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('renders only the current row for the next stitch', () => {
    const moveTo = renderChart({ workedRowIndex: 189, stitchIndex: 97 });
    expect(findRenderedRows(() => moveTo({ workedRowIndex: 189, stitchIndex: 98 }))).toEqual(['chart-row-190']);
  });

  it('renders only the band and two rows for the next round', () => {
    const moveTo = renderChart({ content: DISC, workedRowIndex: 0, stitchIndex: 5 });
    const renderedRows = findRenderedRows(() => moveTo({ workedRowIndex: 1, stitchIndex: 0 }));
    expect(renderedRows).toEqual(['chart-band', 'chart-row-1', 'chart-row-2']);
  });

  it('follows the current stitch', () => {
    const moveTo = renderChart({ workedRowIndex: 189, stitchIndex: 100 });
    const startX = getCamera().x;
    moveTo({ workedRowIndex: 189, stitchIndex: 110 });
    expect(getCamera().x - startX).toBeCloseTo(10);
  });

  it('lays out the next rows before the user reaches them', () => {
    const moveTo = renderChart({ workedRowIndex: 0 });
    moveTo({ workedRowIndex: 39, stitchIndex: 0 });
    expect(getLayerProps().map(({ testID }) => testID)).toContain('chart-row-41');
  });

  it('draws only the visible part of a blanket', () => {
    renderChart({ workedRowIndex: 189, stitchIndex: 100 });
    const paths = getLayerProps().flatMap(({ layers }) => layers.map(({ path }) => path));
    const crossCount = paths.join('').match(/M/g).length / 2;
    expect(crossCount).toBeLessThan(1000);
  });

  it('sizes the Svg to the viewport', () => {
    renderChart({ workedRowIndex: 189 });
    fireEvent(screen.getByTestId('chart-canvas').parent, 'layout', {
      nativeEvent: { layout: { width: 300, height: 120 } },
    });
    expect(screen.UNSAFE_getAllByType(Svg)[0].props).toMatchObject({ width: 300, height: 120 });
  });

  it('mirrors the symbols for a left-handed user', () => {
    renderChart({ content: DISC, settings: { handedness: 'left' } });
    expect(screen.getByTestId('chart-symbols').props.matrix).toEqual([-22, 0, 0, 22, 0, 0]);
  });

  it('marks a row with its flag rather than its note', () => {
    const marks = [
      { workedRowIndex: 0, kind: 'note' },
      { workedRowIndex: 1, kind: 'note' },
      { workedRowIndex: 1, kind: 'flag' },
    ];
    renderChart({ content: DISC, stitchIndex: 3, marks });
    const markIds = screen.getAllByTestId(/^chart-(note|flag)/).map(({ props }) => props.testID);
    expect(markIds).toEqual(['chart-note-0', 'chart-flag-1']);
  });
});

describe('the full-screen chart', () => {
  function openChart(options) {
    renderChart({ workedRowIndex: 100, stitchIndex: 100, ...options });
    pressButton(/^Chart/);
  }

  it("names the symbols in the user's terms", () => {
    openChart({ settings: { termsStyle: 'UK' } });
    expect(screen.getByText('double crochet (dc)')).toBeOnTheScreen();
  });

  it('pans by the dragged distance', async () => {
    openChart();
    const startX = getCamera().x;
    await act(async () =>
      fireGestureHandler(getByGestureTestId('chart-pan'), [{ translationX: 0 }, { translationX: 44 }]),
    );
    expect(getCamera().x - startX).toBeCloseTo(-2);
  });

  it('zooms by pinching', async () => {
    openChart();
    await act(async () => fireGestureHandler(getByGestureTestId('chart-pinch'), [{ scale: 1 }, { scale: 2 }]));
    expect(getCamera().scale).toBe(44);
  });

  it('draws rows as lines when their symbols would be illegible', () => {
    openChart();
    for (let count = 0; count < 3; count++) pressButton('Zoom out');
    const { layers } = within(screen.getByRole('img', { name: /^Chart/ }))
      .UNSAFE_getAllByType(PathLayers)
      .at(-1).props;
    expect(layers.map(({ path }) => path.match(/M/g).length)).toEqual([1]);
  });

  it('returns to the current stitch', () => {
    openChart();
    const homeCamera = getCamera();
    pressButton('Zoom in');
    pressButton('Show the current stitch');
    expect(getCamera()).toEqual(homeCamera);
  });

  it('closes with its button', () => {
    openChart();
    pressButton('Close chart');
    expect(screen.queryByText(/^Key/)).toBeNull();
  });
});

describe('ChartPreview', () => {
  it('draws every round without a highlight', () => {
    renderWithSettings(<ChartPreview content={DISC} />);
    expect(getLayerProps().map(({ testID }) => testID)).toEqual(['chart-row-foundation', 'chart-row-1', 'chart-row-2']);
  });

  it('renders nothing for a section without rows', () => {
    renderWithSettings(<ChartPreview content={{ ...DISC, sections: [{ ...DISC.sections[0], rows: [] }] }} />);
    expect(screen.toJSON()).toBeNull();
  });
});
