@import '../global.css';
@import 'leaflet/dist/leaflet.css';

@source '../components';
@source '../views';
