<?xml version="1.0" encoding="utf-8"?>
<!-- The system draws this at 288 dp and masks it to a 192 dp circle. The inset leaves 160 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_mark"
    android:inset="22.2%" />
