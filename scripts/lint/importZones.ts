/** Lowest first. A feature imports only the features of earlier rows, through their index.ts. */
const FEATURE_LAYERS = [
  ['billing', 'preferences'],
  ['catalog'],
  ['session-setup'],
  ['history'],
  ['level-path'],
  ['achievements'],
  [
    'live-session',
    'library',
    'technique-manager',
    'style-builder',
    'combination-builder',
    'backup',
  ],
  ['home', 'settings'],
];

/** Below every feature. */
const FOUNDATION_DIRECTORIES = ['src/shared', 'src/infrastructure', 'src/theme'];

/** Above every feature. These may import any file of a feature. */
const COMPOSITION_DIRECTORIES = ['src/app', 'src/providers', 'src/navigation'];

/** An option of `import/no-restricted-paths`: files in `target` do not import files in `from`. */
type ImportZone = {
  target: string | string[];
  from: string | string[];
  /** Relative to `from`. */
  except?: string[];
  message: string;
};

function buildFeatureZones(feature: string, lowerFeatures: string[]): ImportZone[] {
  return [
    {
      target: `src/features/${feature}`,
      from: 'src/features',
      except: [feature, ...lowerFeatures.map((lowerFeature) => `${lowerFeature}/index.ts`)],
      message: `${feature} may import only the index.ts of a feature in a lower layer: [${lowerFeatures.join(', ')}].`,
    },
    {
      target: `src/features/${feature}/index.ts`,
      from: `src/features/${feature}/screens`,
      message: "A feature's index.ts exports no screen. Import the screen in its route file.",
    },
  ];
}

export const FEATURE_NAMES = FEATURE_LAYERS.flat();

export const LAYER_ZONES: ImportZone[] = [
  {
    target: FOUNDATION_DIRECTORIES,
    from: 'src/features',
    message: 'shared, infrastructure and theme are below every feature.',
  },
  {
    target: [...FOUNDATION_DIRECTORIES, 'src/features'],
    from: COMPOSITION_DIRECTORIES,
    message: 'app, providers and navigation are the top layer.',
  },
  ...FEATURE_LAYERS.flatMap((features, layerIndex) =>
    features.flatMap((feature) =>
      buildFeatureZones(feature, FEATURE_LAYERS.slice(0, layerIndex).flat()),
    ),
  ),
];

export const DEVELOPMENT_CODE_ZONE: ImportZone = {
  target: ['index.ts', 'src'],
  from: ['dev', 'tests', 'e2e', 'scripts'],
  message: 'Release code imports no development code. Pass it in from the dev entry point.',
};
