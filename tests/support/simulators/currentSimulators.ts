import type { AudioSimulator } from './audioSimulator';
import type { SpeechSimulator } from './speechSimulator';

type Simulators = { audio: AudioSimulator; speech: SpeechSimulator };

let currentSimulators: Simulators | null = null;

export function setCurrentSimulators(simulators: Simulators): void {
  currentSimulators = simulators;
}

/** The simulators that the mocked expo-audio and expo-speech modules forward to. */
export function getCurrentSimulators(): Simulators {
  if (!currentSimulators) {
    throw new Error('createSimulatedPhone() must be called before expo-audio or expo-speech');
  }
  return currentSimulators;
}
