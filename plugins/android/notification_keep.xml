<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names these resources, so the resource shrinker would remove them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@raw/bell,@drawable/ic_notification" />
