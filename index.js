import 'react-native-get-random-values';

import {API_URL} from '@env';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native';

const services = createNativeServices(API_URL);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
