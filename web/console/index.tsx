// The production entry.
import { connect } from './api/connection';
import { showConsole } from './showConsole';

showConsole(connect);
