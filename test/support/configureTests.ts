import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { Agent } from 'node:http';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// The server closes an idle connection while Jest compiles a module, and reusing it then fails.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

// Screens wait for a real server.
configure({ asyncUtilTimeout: 20_000 });

// The bottom sheet package triggers a development warning from Reanimated on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(() => AsyncStorage.clear());
