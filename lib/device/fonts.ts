import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { fonts } from '@/constants/theme';

export const loadFonts = () =>
  loadAsync({
    [fonts.regular]: Inter_400Regular,
    [fonts.medium]: Inter_600SemiBold,
    [fonts.heavy]: Inter_800ExtraBold,
    ...Ionicons.font,
  });
