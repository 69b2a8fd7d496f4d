// FlashList recycles rows out of document order, which keyboards and screen readers follow here.
export { FlatList as RowList } from 'react-native';
