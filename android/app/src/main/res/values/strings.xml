<resources>
  <string name="app_name">Suppertide</string>
</resources>
