const { execFileSync } = require('node:child_process');
const { hash } = require('node:crypto');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

let compiledCss;

function compileCss(cssPath) {
  compiledCss ??= execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', cssPath],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
  );
  return compiledCss;
}

/** Does for Jest what NativeWind's Metro transformer does, so tests see the device's styles. */
module.exports = {
  getCacheKey: (_source, cssPath) => hash('sha1', compileCss(cssPath)),
  process(_source, cssPath) {
    const styles = cssToReactNativeRuntime(compileCss(cssPath), { inlineRem: 16 });
    return {
      code: `
        require('react-native-css-interop/dist/runtime/components');
        require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`,
    };
  },
};
