<resources>
    <string name="app_name">Waykeep</string>
    <string name="car_open_phone">Open Waykeep on your phone to start a trip.</string>
    <string name="car_check_in">Check in</string>
    <string name="car_extend">Extend %1$d min</string>
</resources>
