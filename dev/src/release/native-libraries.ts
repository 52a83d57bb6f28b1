interface NativeLibrary {
  name: string;
  /** An SPDX id, or else the name of the terms that `notice` points to. */
  licence: string;
  notice: string;
  /** The Maven groups and pods that it stands for, where a package's build files name them. */
  declaredAs?: RegExp;
}

const copyright = (
  name: string,
  licence: string,
  holder: string,
  declaredAs?: RegExp,
): NativeLibrary => ({
  name,
  licence,
  notice: `Copyright ${holder}`,
  declaredAs,
});

const META = 'Meta Platforms, Inc. and affiliates';
const ANDROID = 'The Android Open Source Project';

/** What ships without being an npm package: Gradle and CocoaPods fetch it, or a package carries it inside. */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  copyright(
    'AndroidX and Material Components',
    'Apache-2.0',
    ANDROID,
    /^(androidx\.|com\.google\.android\.material)/,
  ),
  copyright(
    'AppAuth',
    'Apache-2.0',
    'The AppAuth Authors',
    /^(AppAuth|net\.openid)$/,
  ),
  copyright('Boost', 'BSL-1.0', 'the Boost contributors'),
  copyright('Bugsnag for Android and iOS', 'MIT', 'Bugsnag', /^com\.bugsnag$/),
  copyright('Darwin headers', 'APSL-2.0', 'Apple Inc.'),
  copyright('double-conversion', 'BSD-3-Clause', 'the V8 project authors'),
  copyright('dsl-json', 'BSD-3-Clause', 'Nova Generacija Softvera d.o.o.'),
  copyright('fast_float', 'MIT', 'The fast_float authors'),
  copyright('fishhook', 'BSD-3-Clause', 'Facebook, Inc.'),
  copyright('fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'),
  copyright('Folly, fbjni and SoLoader', 'Apache-2.0', META, /^RCT-Folly$/),
  copyright('glog', 'BSD-3-Clause', 'Google Inc.'),
  copyright('Google utility libraries for ML Kit', 'Apache-2.0', 'Google LLC'),
  copyright(
    'Hermes, Yoga and Fresco',
    'MIT',
    META,
    /^(Yoga|com\.facebook\.fresco)$/,
  ),
  copyright('Ionicons', 'MIT', 'Ionic (Drifty Co.)'),
  copyright(
    'Kotlin',
    'Apache-2.0',
    'JetBrains s.r.o. and contributors',
    /^org\.jetbrains\.kotlinx?$/,
  ),
  copyright('KSCrash', 'MIT', 'Karl Stenerud and YANDEX LLC'),
  {
    name: 'libjpeg-turbo',
    licence: 'IJG',
    notice:
      'This software is based in part on the work of the Independent JPEG Group.',
  },
  copyright('libunwindstack', 'Apache-2.0', ANDROID),
  copyright('libyuv', 'BSD-3-Clause', 'The LibYuv Project Authors'),
  {
    name: 'ML Kit',
    licence: 'ML Kit Terms of Service',
    notice: 'Copyright Google LLC. https://developers.google.com/ml-kit/terms',
    declaredAs: /^(GoogleMLKit|com\.google\.mlkit)$/,
  },
  copyright('nanopb', 'Zlib', 'Petteri Aimonen'),
  copyright('OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'),
];

/** The native halves of npm packages, which those packages' own licences cover. */
export const PARTS_OF_PACKAGES =
  /^(React|RCT|RN|Nitro|VisionCamera|react-native|com\.facebook\.react$|io\.github\.react-native-)/;
