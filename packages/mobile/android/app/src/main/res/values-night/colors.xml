<resources>
    <color name="background">#1C1C1E</color>
    <color name="accent">#4DA3FF</color>
    <color name="car_land">#212832</color>
    <color name="car_route">#4DA3FF</color>
    <color name="car_route_casing">#0F57B8</color>
</resources>
