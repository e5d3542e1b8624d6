import {configure} from '@testing-library/react-native';

// Screens wait for a real server, which shares the machine's cores with the other test workers.
configure({asyncUtilTimeout: 20_000});
