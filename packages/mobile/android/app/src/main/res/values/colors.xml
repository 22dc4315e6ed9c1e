<resources>
    <color name="background">#FCFCFC</color>
    <color name="accent">#0761E0</color>
    <color name="car_banner">#0761E0</color>
    <color name="car_land">#F5F3EE</color>
    <color name="car_route">#1A7CFF</color>
    <color name="car_route_casing">#0750BD</color>
</resources>
