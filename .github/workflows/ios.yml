name: iOS

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    name: Unsigned release build
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
          working-directory: apps/mobile
      - run: npm ci
      - run: bundle exec pod install
        working-directory: apps/mobile/ios
      - name: Build
        working-directory: apps/mobile/ios
        run: >-
          xcodebuild build -quiet -workspace Portside.xcworkspace -scheme Portside
          -configuration Release -destination 'generic/platform=iOS' CODE_SIGNING_ALLOWED=NO

  node-volume:
    name: Companion storage on macOS
    runs-on: macos-26
    timeout-minutes: 20
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: npx vitest run packages/node-volume
      - run: npx vitest run test/contracts/drive-volume.test.ts --testNamePattern node-volume
