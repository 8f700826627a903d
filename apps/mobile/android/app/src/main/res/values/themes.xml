<resources>
    <style name="Theme.Waxwing" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/stage</item>
        <!-- Fields draw their own frame, without the system's underline and insets. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Waxwing.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/stage</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="postSplashScreenTheme">@style/Theme.Waxwing</item>
    </style>
</resources>
