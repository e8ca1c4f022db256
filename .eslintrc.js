const createZone = (target, from) => ({ target, from });

const LAYER_ZONES = [
  createZone('./src', ['./dev', './test', './bench', './e2e']),
  createZone('./src/domain', './src/!(domain)/**'),
  createZone('./src/services', './src/!(domain|services)/**'),
  createZone('./src/store', './src/!(domain|services|store)/**'),
  createZone('./src/hooks', ['./src/components', './src/screens']),
  createZone('./src/components', './src/screens'),
  createZone(['./src/components', './src/screens'], './src/store'),
  createZone(
    ['./src/!(services)/**', './App.tsx', './dev'],
    './src/services/native',
  ),
];

const restrictImports = options => ({
  'no-restricted-imports': ['error', options],
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'dist', 'node_modules', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
    // The automatic JSX runtime needs no React import.
    'react/react-in-jsx-scope': 'off',
    // `void` marks a promise that is deliberately not awaited.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs'],
      parserOptions: { sourceType: 'module', ecmaVersion: 'latest' },
      env: { node: true, es2022: true },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['src/screens/**', 'src/components/**'],
      excludedFiles: ['src/components/ui/AppText.tsx'],
      rules: restrictImports({
        paths: [
          {
            name: 'react-native',
            importNames: ['Text', 'Alert'],
            message: 'Use AppText for text and ConfirmSheet for questions.',
          },
        ],
      }),
    },
    {
      files: ['src/domain/**'],
      rules: restrictImports({
        patterns: ['react', 'react-native', 'react-native-*', 'expo*', 'jotai'],
      }),
    },
    {
      // Unit tests sit beside their source and share the builders and fakes.
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
