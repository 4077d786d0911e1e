import { useEffect, useState, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { traceFrame, type FramePaths } from './geometry/framePaths';
import { listLayers, VIEW_BOX, type Layer } from './layers';
import { buildTimeline, getStepIndex, sampleFrame } from './timeline';
import { useFigureColors } from './useFigureColors';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type AnimatedFigureProps = {
  techniqueIds: readonly string[];
  size: number;
  /** True animates even under Reduce Motion: the caller decides whether to start paused. */
  isPlaying: boolean;
  /** Called with 0 for each new list, and then whenever another step begins. */
  onStepChange?: (stepIndex: number) => void;
};

/** Loops through `techniqueIds` on the UI thread. A different list starts from its first step. */
export function AnimatedFigure(props: AnimatedFigureProps): ReactElement {
  return <FigureLoop key={props.techniqueIds.join()} {...props} />;
}

function FigureLoop({ techniqueIds, size, isPlaying, onStepChange }: AnimatedFigureProps) {
  const colors = useFigureColors('surface');
  const [timeline] = useState(() => buildTimeline(techniqueIds));
  const timeMs = useSharedValue(isPlaying ? 0 : timeline.stillTimeMs);
  const paths = useDerivedValue(() => traceFrame(sampleFrame(timeline, timeMs.get())));

  useEffect(() => {
    if (!isPlaying) return;
    // The timeline wraps, so one full loop from the current time repeats without a jump.
    const loop = withTiming(timeMs.get() + timeline.durationMs, {
      duration: timeline.durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    timeMs.set(withRepeat(loop, -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(timeMs);
  }, [isPlaying, timeline, timeMs]);

  useAnimatedReaction(
    () => getStepIndex(timeline, timeMs.get()),
    (stepIndex, previousStepIndex) => {
      if (onStepChange && stepIndex !== previousStepIndex) scheduleOnRN(onStepChange, stepIndex);
    },
  );

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      {listLayers(colors).map(({ name, paint }) => (
        <AnimatedLayer key={name} name={name} paint={paint} paths={paths} />
      ))}
    </Svg>
  );
}

function AnimatedLayer({ name, paint, paths }: Layer & { paths: DerivedValue<FramePaths> }) {
  const animatedProps = useAnimatedProps(() => {
    const { d, opacity } = paths.get()[name];
    return { d, opacity };
  });
  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
}
