<!--
  Notifee looks up ic_notification by name, so the resource shrinker finds no reference to it.
  This file cannot be named keep.xml: the React Native bundler generates raw/keep.xml.
-->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
