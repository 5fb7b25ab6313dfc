<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="android:windowSplashScreenBackground">@color/app_background</item>
    </style>
</resources>
