// The package's index needs react-native-svg, which the app leaves out. Bar alone does not.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
