export default require.context('./app', true, /\.jsx$/);
