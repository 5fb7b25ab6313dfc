<resources>
    <!-- colors.background, colors.surface and colors.accent in src/theme/colors.ts. -->
    <color name="app_background">#161A13</color>
    <color name="app_surface">#21271C</color>
    <color name="app_accent">#EDB44C</color>
</resources>
