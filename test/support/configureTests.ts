import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// Screens wait for a real server.
configure({ asyncUtilTimeout: 20_000 });

// The bottom sheet package triggers a development warning from Reanimated on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(() => AsyncStorage.clear());
