/* eslint-env node */
const os = require('node:os');
const path = require('node:path');

const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const projectDirectory = path.resolve(__dirname, '..');
// The end-to-end tests set this: React's development checks double their time.
const isProduction = process.env.NODE_ENV === 'production';

module.exports = {
  mode: 'development',
  devtool: false,
  context: projectDirectory,
  entry: './dev/preview/index.ts',
  // With hashed names the browser keeps the bundles and their compiled code across reloads.
  output: {publicPath: '/', filename: '[name].[contenthash].js'},
  cache: {
    type: 'filesystem',
    // Writing the cache stalls the server, so it starts before anyone has opened a map.
    idleTimeoutForInitialStore: 0,
    name: isProduction ? 'production' : 'development',
    cacheDirectory: path.join(projectDirectory, '.cache/webpack'),
    buildDependencies: {
      config: [__filename, path.join(projectDirectory, 'babel.config.js')],
    },
  },
  watchOptions: {ignored: /node_modules/},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.ts', '.tsx', '.js', '.json'],
  },
  module: {
    // CanvasKit requires Node modules in a branch that a browser never runs.
    noParse: /canvaskit\.js$/,
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      // A UMD file inside a package that declares ES modules.
      {test: /shpjs[\\/]dist/, type: 'javascript/auto'},
      {
        test: /\.tsx?$/,
        exclude: /node_modules/,
        use: [
          {
            loader: 'thread-loader',
            options: {workers: Math.min(os.availableParallelism(), 4)},
          },
          'babel-loader',
        ],
      },
      {
        // This library leaves compiling its worklets to the app, as Metro does on a phone.
        test: /react-native-sortables.*\.js$/,
        loader: 'babel-loader',
        options: {configFile: false, plugins: ['react-native-worklets/plugin']},
      },
      {
        // This library is published with untranspiled JSX.
        test: /react-native-css-interop.*doctor\.js$/,
        loader: 'babel-loader',
        options: {
          configFile: false,
          plugins: ['@babel/plugin-transform-react-jsx'],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.(otf|png)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/preview/index.html'}),
    new webpack.DefinePlugin({
      __DEV__: !isProduction,
      'process.env': JSON.stringify({
        NODE_ENV: isProduction ? 'production' : 'development',
      }),
    }),
  ],
  optimization: {nodeEnv: false},
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
};
