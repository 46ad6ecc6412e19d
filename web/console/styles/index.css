@import '@fontsource-variable/readex-pro';
@import '../../palette.css';
@import './base.css';
@import './frame.css';
@import './controls.css';
@import './forms.css';
@import './cards.css';
@import './dialogs.css';
